import type { RouteDetail } from '../../api/generated';
import { RouteEditor } from '../../components/routeEditor/RouteEditor';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import type { ScreenProps } from '../../navigation/types';

export function RouteEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteEditor'>) {
  function handleSaved({ id: routeId }: RouteDetail): void {
    if (params?.returnTo) {
      navigation.popTo(params.returnTo, { routeId }, { merge: true });
    } else {
      navigation.replace('LibraryRoute', { routeId });
    }
  }

  return (
    <ProfileFormLoader
      title="Draw a route"
      renderForm={profile => (
        <RouteEditor
          ownProfile={profile}
          onSaved={handleSaved}
          onClose={navigation.goBack}
        />
      )}
    />
  );
}
