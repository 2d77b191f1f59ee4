import { eq } from 'drizzle-orm';

import { deviceState } from './schema';
import type { Store } from './store';

/** A typed JSON value in `device_state`. */
export interface DeviceValue<Value> {
  key: string;
  getValue: (store: Store) => Value;
  setValue: (store: Store, value: Value) => void;
}

export function defineDeviceValue<Value>(key: string, defaultValue: Value): DeviceValue<Value> {
  return {
    key,
    getValue: (store) => {
      const [row] = store.database.select().from(deviceState).where(eq(deviceState.key, key)).all();
      return row ? (row.value as Value) : defaultValue;
    },
    setValue: (store, value) => {
      store.database
        .insert(deviceState)
        .values({ key, value })
        .onConflictDoUpdate({ target: deviceState.key, set: { value } })
        .run();
      store.markChanged(deviceState);
    },
  };
}
