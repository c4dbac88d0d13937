// The settings and actions of the fakes. The dev panel lists them, and end-to-end tests use them
// through globalThis.

declare global {
  var fakeSettings: Record<string, string> | undefined;
  var fakeActions: Record<string, () => void> | undefined;
}

export interface FakeSetting<Value extends string = string> {
  label: string;
  options: readonly Value[];
  getValue(): Value;
  setValue(value: Value): void;
}

const settingValues = (globalThis.fakeSettings ??= {});
export const fakeActionsByLabel = (globalThis.fakeActions ??= {});
export const fakeSettingList: FakeSetting[] = [];

/** Registers a setting whose default is the first of options. */
export function defineFakeSetting<const Value extends string>(
  label: string,
  options: readonly Value[],
): FakeSetting<Value> {
  const setting: FakeSetting<Value> = {
    label,
    options,
    getValue: () => (settingValues[label] as Value | undefined) ?? options[0],
    setValue(value) {
      settingValues[label] = value;
    },
  };
  fakeSettingList.push(setting);
  return setting;
}

export function defineFakeAction(label: string, action: () => void): void {
  fakeActionsByLabel[label] = action;
}
