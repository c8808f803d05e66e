import type { ReactElement } from 'react';

import { Field } from '@/components/field';
import { Pill, PillScroller } from '@/components/pill';
import { Column, Row } from '@/components/stack';
import { attempt } from '@/hooks/use-toast';
import { nextClockTime } from '@/lib/timers';

import type { TimerInput } from '../lib/timer-input';
import { TimeField } from './time-field';

interface ExpiryFieldsProps {
  input: TimerInput;
  onChange: (patch: Partial<TimerInput>) => void;
}

export function ExpiryFields({ input, onChange }: ExpiryFieldsProps): ReactElement {
  const pick = (hour: number, minute: number): void =>
    void attempt(async () => onChange({ endsAt: nextClockTime(hour, minute, Date.now()) }));
  const number = { grow: true, inputMode: 'numeric', selectTextOnFocus: true } as const;
  return (
    <Column>
      <PillScroller>
        <Pill
          label="Duration"
          selected={input.mode === 'duration'}
          onPress={() => onChange({ mode: 'duration' })}
        />
        <Pill
          label="Time on ticket"
          selected={input.mode === 'end-time'}
          onPress={() => onChange({ mode: 'end-time' })}
        />
      </PillScroller>
      {input.mode === 'duration' ? (
        <Row gap="md">
          <Field
            {...number}
            label="Hours"
            value={input.hours}
            onChangeText={(hours) => onChange({ hours })}
          />
          <Field
            {...number}
            label="Minutes"
            value={input.minutes}
            onChangeText={(minutes) => onChange({ minutes })}
          />
        </Row>
      ) : (
        <TimeField value={input.endsAt} onPick={pick} />
      )}
    </Column>
  );
}
