import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '@/lib/haptics';
import {
  createProfileDraft,
  getSavedProfileValues,
  needsNewVerification,
  profileDraftSchema,
  profileFormSchema,
} from '@/lib/workerProfileForm';
import type { ProfileDraft, ProfileSubmission, ProfileValues } from '@/lib/workerProfileForm';
import { useConfirmation } from '@/providers/DialogProvider';
import { useToast } from '@/providers/ToastProvider';
import { useGoBack } from './useAppNavigation';
import { useContractForm, type ContractForm } from './useContractForm';
import { useDiscardGuard } from './useDiscardGuard';
import { useMe, useUpdateMe } from './useMe';
import { useUserFile, type UserFile } from './useUserFile';
import { useSaveWorkerProfile } from './useWorkerProfile';

const TYPING_SAVE_DELAY_MS = 300;

interface WorkerProfileForm {
  form: ContractForm<ProfileValues, ProfileSubmission>;
  submitProfile: () => Promise<void>;
}

/** Android may kill the app while the camera is open, so the form is mirrored to this file. */
export function useWorkerProfileDraft(): UserFile<ProfileDraft> {
  return useUserFile('worker-profile-draft.json', profileDraftSchema);
}

/** `draft` must be loaded. */
export function useWorkerProfileForm(draft: UserFile<ProfileDraft>): WorkerProfileForm {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const requestConfirmation = useConfirmation();
  const goBack = useGoBack();
  const user = useMe();
  const updateMe = useUpdateMe();
  const saveWorkerProfile = useSaveWorkerProfile();
  const [savedValues] = useState(() => getSavedProfileValues(user));
  const form = useContractForm(profileFormSchema, { ...savedValues, ...draft.value });
  const { subscribe } = form;
  const { saveValue } = draft;
  const scheduleSave = useMemo(() => debounce(saveValue, TYPING_SAVE_DELAY_MS), [saveValue]);

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name, values }) {
        scheduleSave(createProfileDraft(values, savedValues));
        if (name !== 'realName' && name !== 'bio') scheduleSave.flush();
      },
    });
    return () => {
      unsubscribe();
      scheduleSave.flush();
    };
  }, [subscribe, scheduleSave, savedValues]);

  function deleteDraft(): void {
    scheduleSave.cancel();
    saveValue(null);
  }

  // A first application keeps its draft on leaving. An edit is either saved or discarded.
  const hasChanges = form.formState.isDirty || draft.value !== null;
  const releaseGuard = useDiscardGuard(user.worker !== null && hasChanges, deleteDraft);

  function confirmNewVerification(): Promise<boolean> {
    return requestConfirmation({
      title: t('worker.onboarding.identityConfirmTitle'),
      message: t('worker.onboarding.identityWarning'),
      confirmLabel: t('common.submit'),
    });
  }

  async function handleValid({ avatarUrl, ...body }: ProfileSubmission): Promise<void> {
    if (needsNewVerification(user, body) && !(await confirmNewVerification())) return;
    if (avatarUrl !== user.avatarUrl) await updateMe.mutateAsync({ body: { avatarUrl } });
    const { verification } = await saveWorkerProfile.mutateAsync({ body });
    deleteDraft();
    playSuccessHaptic();
    showSuccess(
      t(verification === 'pending' ? 'worker.onboarding.submitted' : 'worker.onboarding.saved'),
    );
    releaseGuard();
    goBack();
  }

  return { form, submitProfile: () => form.submitForm(handleValid) };
}
