import type { ReactElement } from 'react';

import { toLocalDate, toLocalTime } from '@/domain/dates';

import { ControlGroup, StateSelect, useFakeValue, type ControlsProps } from './controls';

const MAX_LISTED_COUNT = 5;

export function ReminderControls({ services: { notifier } }: ControlsProps): ReactElement {
  const pending = useFakeValue(notifier.pending);
  return (
    <ControlGroup title="Reminders" icon="notifications" hint="Pending notifications">
      <StateSelect
        label="Permission"
        options={['undetermined', 'granted', 'denied']}
        state={notifier.permission}
      />
      <StateSelect
        label="Prompt answer"
        options={['granted', 'denied']}
        state={notifier.promptAnswer}
      />
      <p>
        Pending notifications <span>{pending.length}</span>
      </p>
      {pending.slice(0, MAX_LISTED_COUNT).map(({ id, time, title, body }) => (
        <p key={id} title={body}>
          {title} <span>{`${toLocalDate(time)} ${toLocalTime(time)}`}</span>
        </p>
      ))}
    </ControlGroup>
  );
}
