import type { OwnAccount } from '../../api/generated';
import { QueryView, type DetailQuery } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface AccountFormPlaceholderProps {
  query: DetailQuery<OwnAccount>;
}

/** The loading and error states of a form whose fields depend on the account. */
export function AccountFormPlaceholder({ query }: AccountFormPlaceholderProps) {
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
