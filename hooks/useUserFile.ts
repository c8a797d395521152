import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useConnection } from '@/providers/SessionProvider';
import { useToast } from '@/providers/ToastProvider';
import { readJsonFile } from '@/services/jsonFile';

export interface UserFile<Value> {
  isLoaded: boolean;
  /** Null when the file is absent or does not match the schema. */
  value: Value | null;
  /** Null deletes the file. */
  saveValue: (value: Value | null) => void;
  /** Saves a function of the latest value, which may be newer than the rendered one. */
  updateValue: (getNextValue: (value: Value | null) => Value | null) => void;
}

/** A JSON value on the device, such as a draft. It survives a restart; sign-out deletes it. */
export function useUserFile<Value>(fileName: string, schema: z.ZodType<Value>): UserFile<Value> {
  const { t } = useTranslation();
  const { userFiles, queryClient } = useConnection();
  const { showToast } = useToast();
  const { data, isPending } = useQuery({
    queryKey: ['userFile', fileName],
    queryFn: () => readJsonFile(userFiles, fileName, schema),
    networkMode: 'always',
    staleTime: 'static',
    retry: false,
  });

  const saveValue = useCallback(
    (value: Value | null) => {
      queryClient.setQueryData(['userFile', fileName], value);
      const write =
        value === null
          ? userFiles.deleteFile(fileName)
          : userFiles.writeText(fileName, JSON.stringify(value));
      write.catch(() => showToast({ tone: 'error', message: t('common.errors.storage') }));
    },
    [fileName, queryClient, userFiles, showToast, t],
  );

  const updateValue = useCallback<UserFile<Value>['updateValue']>(
    (getNextValue) =>
      saveValue(
        getNextValue(queryClient.getQueryData<Value | null>(['userFile', fileName]) ?? null),
      ),
    [fileName, queryClient, saveValue],
  );

  return { isLoaded: !isPending, value: data ?? null, saveValue, updateValue };
}
