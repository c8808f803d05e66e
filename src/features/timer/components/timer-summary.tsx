import type { ReactElement } from 'react';

import { Column } from '@/components/stack';
import { Words } from '@/components/words';
import { MINUTE } from '@/constants/time';
import { formatMinutes, formatMoment } from '@/lib/format';
import type { TimerTerms } from '@/lib/timers';

export function TimerSummary({
  terms: { expiresAt, leadMin },
  now,
}: {
  terms: TimerTerms;
  now: number;
}): ReactElement {
  const duration = formatMinutes(Math.round((expiresAt - now) / MINUTE));
  return (
    <Column gap="xs">
      <Words kind="strong">{`${duration}, ends at ${formatMoment(expiresAt, now)}`}</Words>
      <Words kind="caption" color="secondary">
        {leadMin === 0
          ? 'No warning before it ends'
          : `Warning at ${formatMoment(expiresAt - leadMin * MINUTE, now)}`}
      </Words>
    </Column>
  );
}
