import { useState } from 'react';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import {
  useListIdentityProvidersQuery,
  useSignInWithProviderMutation,
  type IdentityProvider,
  type ProviderSignInInput,
} from '../../api/generated';
import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { sessionStarted } from '../../store/sessionSlice';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PROVIDER_NAMES } from './providerNames';
import { ProviderPasswordSheet } from './ProviderPasswordSheet';

/** A button for each provider that both this build and the server are configured for. */
export function ProviderButtons() {
  const dispatch = useAppDispatch();
  const { socialSignIn } = useServices();
  const { data: serverProviders = [] } = useListIdentityProvidersQuery();
  const [signInWithProvider] = useSignInWithProviderMutation();
  const [busyProvider, setBusyProvider] = useState<IdentityProvider | null>(
    null,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [inputAwaitingPassword, setInputAwaitingPassword] =
    useState<ProviderSignInInput | null>(null);

  async function submitCredential(
    providerSignInInput: ProviderSignInInput,
  ): Promise<void> {
    const { data: grant, error } = await signInWithProvider({
      providerSignInInput,
    });
    if (grant) {
      dispatch(sessionStarted(grant));
    } else if (getErrorCode(error) === 'password_required') {
      setInputAwaitingPassword(providerSignInInput);
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function handlePress(provider: IdentityProvider): Promise<void> {
    setBusyProvider(provider);
    setErrorMessage(null);
    try {
      const credential = await socialSignIn.signIn(provider);
      if (credential) {
        await submitCredential({ provider, ...credential });
      }
    } catch {
      setErrorMessage(ERROR_MESSAGES.invalid_identity_token);
    }
    setBusyProvider(null);
  }

  return (
    <>
      {serverProviders
        .filter(provider => socialSignIn.providers.includes(provider))
        .map(provider => (
          <Button
            key={provider}
            variant="secondary"
            icon={provider}
            label={`Continue with ${PROVIDER_NAMES[provider]}`}
            isBusy={busyProvider === provider}
            isDisabled={busyProvider !== null && busyProvider !== provider}
            onPress={() => handlePress(provider)}
          />
        ))}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {inputAwaitingPassword && (
        <ProviderPasswordSheet
          input={inputAwaitingPassword}
          onClose={() => setInputAwaitingPassword(null)}
        />
      )}
    </>
  );
}
