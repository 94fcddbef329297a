import { createContext, type PropsWithChildren, type ReactElement, use, useMemo, useState } from 'react';
import { View } from 'react-native';

import { type ConfirmOptions, Dialog, type PromptOptions } from './Dialog';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
};
type ActionSheet = { title: string; actions: SheetAction[] };
type OpenDialog = { options: ConfirmOptions | PromptOptions; resolve: (isConfirmed: boolean) => void };

type Dialogs = {
  /** Resolves to whether the user confirmed. */
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  /** Asks for a required text, such as a reason. Resolves to whether it was submitted. */
  promptText: (options: PromptOptions) => Promise<boolean>;
  showActions: (sheet: ActionSheet) => void;
};

const DialogsContext = createContext<Dialogs | undefined>(undefined);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs was called outside DialogProvider');
  return dialogs;
}

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog>();
  const [sheet, setSheet] = useState<ActionSheet>();
  const dialogs = useMemo((): Dialogs => {
    const openDialog = (options: OpenDialog['options']): Promise<boolean> =>
      new Promise((resolve) => setDialog({ options, resolve }));
    return { confirmAction: openDialog, promptText: openDialog, showActions: setSheet };
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setDialog(undefined);
    dialog?.resolve(isConfirmed);
  }

  function runAction(action: SheetAction): void {
    setSheet(undefined);
    action.onPress();
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {sheet && (
        <Sheet key={sheet.title} title={sheet.title} onClose={() => setSheet(undefined)}>
          <View>
            {sheet.actions.map((action, index) => (
              <Row
                key={index}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                tone={action.destructive ? 'danger' : 'primary'}
                titleColor={action.destructive ? 'danger' : undefined}
                trailing={action.isSelected ? <Icon name="check" color="primary" /> : false}
                onPress={() => runAction(action)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {dialog && <Dialog key={dialog.options.title} options={dialog.options} onClose={closeDialog} />}
    </DialogsContext>
  );
}
