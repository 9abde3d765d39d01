import { formatPhone, SERVICE_TYPES } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { ChoiceChips } from '../../Components/ChoiceChips';
import { Labelled } from '../../Components/Field';
import { Column } from '../../Components/Layout';
import { Note } from '../../Components/Note';
import { FactRow } from '../../Components/Rows';
import { useMembership } from '../../Hooks/useMembership';
import { useOpenTicketOf } from '../../Hooks/useSupport';
import { useWords } from '../../Hooks/useWords';
import { FixedServiceField } from './FixedServiceField';
import { LineField } from './LineField';
import { TicketRow } from './TicketRow';

function ManagerChoices({ fixedServices, form, change, error }) {
  const { t } = useWords();
  const servicesOf = type =>
    fixedServices.filter(service => service.type === type);

  // A questioned charge belongs to the service that it was on.
  const chooseService = serviceRef =>
    serviceRef !== form.serviceRef && change({ serviceRef, charge: null });

  function chooseType(serviceType) {
    if (serviceType !== form.serviceType) {
      const ofType = servicesOf(serviceType);
      change({
        serviceType,
        serviceRef: ofType.length === 1 ? ofType[0].id : null,
        category: null,
        preferredDate: null,
        charge: null,
      });
    }
  }

  return (
    <>
      <Labelled label={t('support.serviceType')}>
        <ChoiceChips
          label={t('support.serviceType')}
          options={SERVICE_TYPES.filter(
            type => type === 'mobile' || servicesOf(type).length > 0,
          )}
          labelOf={type => t(`services.${type}`)}
          value={form.serviceType}
          onChange={chooseType}
        />
        <Note
          text={fixedServices.length === 0 && t('common.fixedComingSoon')}
        />
      </Labelled>
      {form.serviceType === 'mobile' ? (
        <LineField
          lineId={form.serviceRef}
          onChange={chooseService}
          error={error}
        />
      ) : (
        <FixedServiceField
          services={servicesOf(form.serviceType)}
          serviceId={form.serviceRef}
          onChange={chooseService}
          error={error}
        />
      )}
    </>
  );
}

export function ServiceFields(props) {
  const { t } = useWords();
  const { role, msisdn } = useMembership();
  const openTicket = useOpenTicketOf(props.form);

  return (
    <>
      {role === 'manager' ? (
        <ManagerChoices {...props} />
      ) : (
        <Card gap="sm">
          <FactRow label={t('services.mobile')} value={formatPhone(msisdn)} />
          <Note text={t('common.fixedComingSoon')} />
        </Card>
      )}
      {openTicket && (
        <Column gap="sm">
          <Note tone="warning" text={t('support.alreadyOpen')} />
          <TicketRow ticket={openTicket} />
        </Column>
      )}
    </>
  );
}
