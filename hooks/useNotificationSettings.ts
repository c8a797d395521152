import type { NotificationSettings } from '@jianglin/contract';
import { useRef, useState } from 'react';
import { useToast } from '@/providers/ToastProvider';
import { useMe, useUpdateMe } from './useMe';

interface NotificationSettingsEditor {
  settings: NotificationSettings;
  /** Shows `changes` at once, and reverts them if the save fails. */
  updateSettings: (changes: Partial<NotificationSettings>) => void;
}

export function useNotificationSettings(): NotificationSettingsEditor {
  const { showError } = useToast();
  const { notificationSettings: savedSettings } = useMe();
  const updateMe = useUpdateMe();
  const [unsavedSettings, setUnsavedSettings] = useState<NotificationSettings | null>(null);
  const lastSaveRef = useRef(Promise.resolve());
  const settings = unsavedSettings ?? savedSettings;

  async function saveSettings(notificationSettings: NotificationSettings): Promise<void> {
    await updateMe.mutateAsync({ body: { notificationSettings } }).catch(showError);
    setUnsavedSettings((latest) => (latest === notificationSettings ? null : latest));
  }

  function updateSettings(changes: Partial<NotificationSettings>): void {
    const nextSettings = { ...settings, ...changes };
    setUnsavedSettings(nextSettings);
    // Each save replaces every setting, so saves must reach the server in order.
    lastSaveRef.current = lastSaveRef.current.then(() => saveSettings(nextSettings));
  }

  return { settings, updateSettings };
}
