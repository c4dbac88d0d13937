import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAndroidBackPress } from '../../hooks/useAndroidBackPress';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { SheetPanel } from './SheetPanel';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Dialogs {
  /** Resolves to whether the user confirmed. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** Falsy entries are skipped, so actions can be conditional. */
  showMenu(
    title: string,
    actions: (MenuAction | false | null | undefined)[],
  ): void;
}

type Dialog =
  | (Confirmation & {
      kind: 'confirmation';
      resolve: (isConfirmed: boolean) => void;
    })
  | { kind: 'menu'; title: string; actions: MenuAction[] };

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (dialogs === null) {
    throw new Error('useDialogs was called outside DialogProvider');
  }
  return dialogs;
}

/**
 * Shows confirmations and menus as an overlay. iOS cannot present a share sheet or a picker while
 * a native modal is closing, and menu actions often open one.
 */
export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const dialogs = useMemo<Dialogs>(
    () => ({
      confirm: confirmation =>
        new Promise(resolve =>
          setDialog({ ...confirmation, kind: 'confirmation', resolve }),
        ),
      showMenu: (title, actions) =>
        setDialog({
          kind: 'menu',
          title,
          actions: actions.filter(action => !!action),
        }),
    }),
    [],
  );
  return (
    <DialogContext value={dialogs}>
      <View
        collapsable={false}
        aria-hidden={dialog !== null}
        style={layout.fill}
      >
        {children}
      </View>
      {dialog && (
        <DialogOverlay
          key={dialog.title}
          dialog={dialog}
          onRemove={() => setDialog(null)}
        />
      )}
    </DialogContext>
  );
}

interface DialogOverlayProps {
  dialog: Dialog;
  onRemove: () => void;
}

function DialogOverlay({ dialog, onRemove }: DialogOverlayProps) {
  function closeDialog(isConfirmed = false): void {
    onRemove();
    if (dialog.kind === 'confirmation') {
      dialog.resolve(isConfirmed);
    }
  }

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBackPress(closeDialog);

  // A dialog belongs to the screens of the session that opened it.
  const userId = useAppSelector(state => state.session.grant?.userId);
  const [openingUserId] = useState(userId);
  const handleSessionChange = useEffectEvent(closeDialog);
  useEffect(() => {
    if (userId !== openingUserId) {
      handleSessionChange();
    }
  }, [userId, openingUserId]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={dialog.title}
      style={StyleSheet.absoluteFill}
    >
      <SheetPanel title={dialog.title} onClose={() => closeDialog()}>
        {dialog.kind === 'confirmation' ? (
          <>
            <AppText color="onSurfaceVariant">{dialog.message}</AppText>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={closeDialog}
            />
          </>
        ) : (
          <View>
            {dialog.actions.map(
              ({ label, description, icon, isDestructive, onPress }) => (
                <ListRow
                  key={label}
                  title={label}
                  subtitle={description}
                  titleColor={isDestructive ? 'error' : 'onSurface'}
                  leading={
                    <Icon
                      name={icon}
                      color={isDestructive ? 'error' : 'accentForeground'}
                    />
                  }
                  trailing={null}
                  onPress={() => {
                    closeDialog();
                    onPress();
                  }}
                />
              ),
            )}
          </View>
        )}
      </SheetPanel>
    </View>
  );
}
