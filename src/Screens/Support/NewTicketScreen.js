import {
  MAX_DESCRIPTION_LENGTH,
  textLength,
  TICKET_CATEGORIES,
} from '@alinha/functions/domain';
import { Button } from '../../Components/Button';
import { ChoiceChips } from '../../Components/ChoiceChips';
import { EmptyState } from '../../Components/EmptyState';
import { Field, Labelled } from '../../Components/Field';
import { FormPage, Page } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { Sheet } from '../../Components/Sheet';
import { Text } from '../../Components/Text';
import { useFixedServices } from '../../Hooks/useSupport';
import { useTicketForm } from '../../Hooks/useTicketForm';
import { useWords } from '../../Hooks/useWords';
import { Protocol } from './Protocol';
import { ServiceFields } from './ServiceFields';
import { VisitDateField } from './VisitDateField';

function TicketForm({
  fixedServices,
  form,
  change,
  faults,
  submission,
  submit,
  hasDraft,
  discardDraft,
}) {
  const { t, explain } = useWords();
  const title = t(
    submission.phase === 'checking' ? 'support.checking' : 'support.submit',
  );

  return (
    <FormPage
      error={
        Object.keys(faults).length > 0
          ? t('support.checkFields')
          : submission.error
      }
      button={
        <Button
          title={title}
          needsNetwork
          busy={Boolean(submission.intent)}
          onPress={submit}
        />
      }
    >
      <ServiceFields
        fixedServices={fixedServices}
        form={form}
        change={change}
        error={explain(faults.serviceRef)}
      />
      <Labelled label={t('support.category')} error={explain(faults.category)}>
        <ChoiceChips
          label={t('support.category')}
          options={TICKET_CATEGORIES[form.serviceType]}
          labelOf={name => t(`categories.${name}`)}
          value={form.category}
          onChange={category => change({ category })}
        />
      </Labelled>
      <Field
        label={t('support.description')}
        hint={t('support.descriptionHint')}
        multiline
        value={form.description}
        onChangeText={description => change({ description })}
        error={explain(faults.description)}
        counter={{
          length: textLength(form.description),
          max: MAX_DESCRIPTION_LENGTH,
        }}
      />
      {form.serviceType !== 'mobile' && (
        <VisitDateField
          value={form.preferredDate}
          onChange={preferredDate => change({ preferredDate })}
          error={explain(faults.preferredDate)}
        />
      )}
      {hasDraft && (
        <Button
          variant="plain"
          title={t('support.discardDraft')}
          disabled={submission.intent}
          onPress={discardDraft}
        />
      )}
    </FormPage>
  );
}

export function NewTicketScreen({ route, navigation }) {
  const { t } = useWords();
  const ticketForm = useTicketForm(route.params?.prefill);
  const {
    submission: { order },
    mustChoose,
    keepDraft,
    discardDraft,
  } = ticketForm;

  return (
    <Screen title={t('screens.NewTicket')} read={useFixedServices()}>
      {fixedServices =>
        order ? (
          <Page>
            <EmptyState
              icon="check"
              tone="success"
              title={t('support.opened')}
              text={t('support.openedHint')}
            >
              <Protocol protocol={order.params.protocol} />
              <Button
                title={t('support.viewTicket')}
                onPress={() =>
                  navigation.replace('TicketDetail', { ticketId: order.id })
                }
              />
            </EmptyState>
          </Page>
        ) : (
          <>
            <TicketForm {...ticketForm} fixedServices={fixedServices} />
            {mustChoose && (
              <Sheet title={t('support.draftWaiting')} onClose={keepDraft}>
                <Text color="secondary">{t('support.draftQuestion')}</Text>
                <Button title={t('support.keepDraft')} onPress={keepDraft} />
                <Button
                  variant="danger"
                  title={t('support.startNew')}
                  onPress={discardDraft}
                />
              </Sheet>
            )}
          </>
        )
      }
    </Screen>
  );
}
