import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { goBack } from '../layout/navigation';
import { Screen } from '../layout/Screen';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { InvalidSubmitCountContext } from './Field';
import type { EditorFormStatus } from './useEditorForm';
import { useUnloadWarning } from './useUnloadWarning';

interface EditorScreenProps {
  title: string;
  form: EditorFormStatus;
  submitLabel?: string;
  /** Shown above the save button: prefilled values that may be scrolled out of view. */
  summary?: string;
  actions?: ReactNode;
  /** Runs after a save, once leaving no longer asks. The default goes back. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A form screen: the save button, the save error, and the question before changes are lost. */
export function EditorScreen({
  title,
  form,
  submitLabel,
  summary,
  actions,
  onSaved = goBack,
  children,
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasUnsavedChanges = form.isDirty && !form.isSaved;

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(hasUnsavedChanges);

  const leaveEditor = useEffectEvent(onSaved);
  useEffect(() => {
    if (form.isSaved) leaveEditor();
  }, [form.isSaved]);

  const footer = (
    <>
      {form.saveErrorMessage && <Notice tone="danger" message={form.saveErrorMessage} />}
      {summary ? (
        <Text variant="secondary" align="center" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
      <Button
        label={submitLabel ?? t('common.actions.save')}
        isLoading={form.isSaving || form.isSaved}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={title} header="close" actions={actions} footer={footer}>
      <InvalidSubmitCountContext value={form.invalidSubmitCount}>
        {children}
      </InvalidSubmitCountContext>
      <DiscardChangesDialog
        isOpen={blockedAction !== null}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
