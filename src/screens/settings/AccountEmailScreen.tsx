import { useState } from 'react';
import {
  useGetOwnAccountQuery,
  type EmailCodeRequestInput,
} from '../../api/generated';
import { EmailAddressForm } from '../../components/accounts/EmailAddressForm';
import { EmailCodeForm } from '../../components/accounts/EmailCodeForm';
import { AccountFormPlaceholder } from '../../components/settings/AccountFormPlaceholder';

/** Confirms, corrects or changes the e-mail: first the address, then the code sent to it. */
export function AccountEmailScreen() {
  const query = useGetOwnAccountQuery();
  const [sentRequest, setSentRequest] = useState<EmailCodeRequestInput | null>(
    null,
  );

  if (sentRequest) {
    return (
      <EmailCodeForm
        sentRequest={sentRequest}
        onChangeAddress={() => setSentRequest(null)}
      />
    );
  }
  return query.currentData ? (
    <EmailAddressForm account={query.currentData} onCodeSent={setSentRequest} />
  ) : (
    <AccountFormPlaceholder query={query} />
  );
}
