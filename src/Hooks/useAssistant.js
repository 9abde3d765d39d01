import { questionFault, refuseIf } from '@alinha/functions/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useAction } from './useAction';
import { useMembership } from './useMembership';
import { joinReads, useRead } from './useRead';
import { useServices } from './useServices';
import { useWords } from './useWords';

export function useAssistant() {
  const { api } = useServices();
  const { language } = useWords();
  const membership = useMembership();
  const [asked, setAsked] = useState(null);

  const ask = useAction(async text => {
    refuseIf(questionFault(text));
    // Sending a failed question again reuses its id, so it is never answered twice.
    const question = {
      text,
      requestId:
        asked?.hasFailed && asked.text === text ? asked.requestId : nanoid(),
    };
    setAsked(question);
    await api
      .askAssistant(membership, { ...question, language })
      .catch(error => {
        setAsked({ ...question, hasFailed: true });
        throw error;
      });
  });

  const thread = joinReads([useRead('latestMessages')], latest => {
    const isAwaited =
      asked &&
      !asked.hasFailed &&
      !latest.some(({ id }) => id.endsWith(asked.requestId));
    const awaited = isAwaited
      ? [
          { id: 'asked', role: 'user', text: asked.text, links: [] },
          { id: 'thinking', role: 'assistant', text: null, links: [] },
        ]
      : [];
    return [...[...latest].reverse(), ...awaited];
  });

  return { thread, ask };
}
