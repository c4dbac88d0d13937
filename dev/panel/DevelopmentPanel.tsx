import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../src/components/common/Button';
import { ChipGroup } from '../../src/components/common/ChipGroup';
import { Field } from '../../src/components/common/Field';
import { ListRow } from '../../src/components/common/ListRow';
import { Notice } from '../../src/components/common/Notice';
import { SheetPanel } from '../../src/components/common/SheetPanel';
import { useAndroidBackPress } from '../../src/hooks/useAndroidBackPress';
import type { Services } from '../../src/services';
import { SESSION_STORAGE_KEY } from '../../src/store/sessionStorage';
import {
  fakeActionsByLabel,
  fakeSettingList,
  type FakeSetting,
} from '../fakes/controls';
import testLogins from '../testLogins.json';

interface DevelopmentPanelProps {
  services: Services;
  onClose: () => void;
  onRestart: () => void;
}

export function DevelopmentPanel({
  services,
  onClose,
  onRestart,
}: DevelopmentPanelProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAndroidBackPress(onClose);

  async function signIn(email: string): Promise<void> {
    const response = await fetch(`${services.config.apiUrl}/sessions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password: testLogins.password }),
    });
    if (!response.ok) {
      throw new Error(
        `POST /sessions returned ${response.status} for ${email}`,
      );
    }
    await services.secureStorage.setItem(
      SESSION_STORAGE_KEY,
      await response.text(),
    );
    onRestart();
  }

  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SheetPanel title="Dev panel" onClose={onClose}>
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <View>
          {testLogins.accounts.map(({ role, email }) => (
            <ListRow
              key={email}
              icon="login"
              title={role}
              subtitle={email}
              onPress={() =>
                signIn(email).catch(error => setErrorMessage(String(error)))
              }
            />
          ))}
        </View>
        {fakeSettingList.map(setting => (
          <FakeSettingField key={setting.label} setting={setting} />
        ))}
        {Object.entries(fakeActionsByLabel).map(([label, runAction]) => (
          <Button
            key={label}
            isCompact
            variant="secondary"
            label={label}
            onPress={() => {
              onClose();
              runAction();
            }}
          />
        ))}
        <Button
          isCompact
          variant="secondary"
          label="Restart the app"
          onPress={onRestart}
        />
      </SheetPanel>
    </SafeAreaProvider>
  );
}

function FakeSettingField({ setting }: { setting: FakeSetting }) {
  const [value, setValue] = useState(setting.getValue());
  return (
    <Field label={setting.label}>
      <ChipGroup
        options={setting.options.map(option => ({
          value: option,
          label: option,
        }))}
        value={value}
        onChange={option => {
          setting.setValue(option);
          setValue(option);
        }}
      />
    </Field>
  );
}
