import {
  feedbackFaults,
  MAX_COMMENT_LENGTH,
  RATINGS,
  textLength,
} from '@alinha/functions/domain';
import { useState } from 'react';
import { Button } from '../../Components/Button';
import { Field, Labelled } from '../../Components/Field';
import { FormExit } from '../../Components/FormExit';
import { Icon } from '../../Components/Icon';
import { Row } from '../../Components/Layout';
import { FormPage } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { Touchable } from '../../Components/Touchable';
import { useSendFeedback } from '../../Hooks/useSendFeedback';
import { useWords } from '../../Hooks/useWords';

export function FeedbackScreen() {
  const { t, explain } = useWords();
  const send = useSendFeedback();

  const [rating, setRating] = useState(null);
  const [comment, setComment] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const faults = feedbackFaults({ rating, comment });

  function submit() {
    setHasTried(true);
    if (Object.keys(faults).length === 0) {
      send.run({ rating, comment });
    }
  }

  return (
    <Screen title={t('screens.Feedback')}>
      <FormPage
        error={send.error}
        button={
          <Button
            title={t('common.send')}
            needsNetwork
            busy={send.busy}
            onPress={submit}
          />
        }
      >
        <Labelled
          label={t('feedback.question')}
          error={hasTried && explain(faults.rating)}
        >
          <Row role="radiogroup" aria-label={t('feedback.question')}>
            {RATINGS.map(count => (
              <Touchable
                key={count}
                role="radio"
                aria-label={t('feedback.stars', { count })}
                aria-checked={count === rating}
                onPress={() => setRating(count)}
              >
                <Icon
                  size={40}
                  name={count <= rating ? 'star' : 'star-outline'}
                  color={count <= rating ? 'amberBar' : 'outline'}
                />
              </Touchable>
            ))}
          </Row>
        </Labelled>
        <Field
          label={t('feedback.comment')}
          multiline
          value={comment}
          onChangeText={setComment}
          error={explain(faults.comment)}
          counter={{ length: textLength(comment), max: MAX_COMMENT_LENGTH }}
        />
        <FormExit hasTyped={comment !== ''} isDone={send.isDone} />
      </FormPage>
    </Screen>
  );
}
