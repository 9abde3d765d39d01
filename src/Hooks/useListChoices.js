import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

/** A list's search and filters. Opening the screen with params starts afresh from them. */
export function useListChoices(defaults) {
  const { params } = useRoute();
  const [state, setState] = useState({});
  const choices = {
    ...defaults,
    ...(state.params === params ? state.choices : params),
  };
  const choose = name => value =>
    setState({ params, choices: { ...choices, [name]: value } });
  return [choices, choose];
}
