import { isPastLastDay } from '@alinha/functions/domain';
import { CodeBox } from '../../Components/CodeBox';
import { CopyButton } from '../../Components/CopyButton';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';

export function RedemptionCode({ redemption: { code, validUntil }, variant }) {
  const { t, format } = useWords();
  const hasExpired = isPastLastDay(validUntil, useNow());
  return (
    <>
      <CodeBox
        label={t(hasExpired ? 'benefits.expiredOn' : 'common.validUntil', {
          day: format.day(validUntil),
        })}
        code={code}
      />
      {!hasExpired && (
        <CopyButton
          variant={variant}
          title={t('benefits.copyCode')}
          text={code}
          confirmationKey="benefits.codeCopied"
        />
      )}
    </>
  );
}
