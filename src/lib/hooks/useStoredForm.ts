import {useCallback, useEffect, useState} from 'react';
import type {FormValues} from '../store/offlineRecords';
import {recordRemoved, recordSaved, selectRecord} from '../store/offlineSlice';
import {useRuntime} from './useRuntime';
import {useAppDispatch} from './useStore';
import {useWorkspace} from './useWorkspace';

interface StoredForm<Values> {
  values: Values;
  updateValues: (changes: Partial<Values>) => void;
  /** For a screen that is about to close: `values` stay on screen meanwhile. */
  removeStoredValues: () => void;
}

/** Form state that survives a restart, per account and workspace, for as long as it has content. */
export const useStoredForm = <Name extends keyof FormValues>(
  formName: Name,
  getDefaultValues: () => FormValues[Name],
  hasContent: (values: FormValues[Name]) => boolean,
): StoredForm<FormValues[Name]> => {
  const {store} = useRuntime();
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspace().workspace.id;
  const id = `${formName}.${workspaceId}`;
  const [values, setValues] = useState(() => {
    const record = selectRecord(store.getState(), id);
    return record?.kind === 'form'
      ? (record.values as FormValues[Name])
      : getDefaultValues();
  });
  const shouldStore = hasContent(values);

  useEffect(() => {
    dispatch(
      shouldStore
        ? recordSaved({kind: 'form', id, workspaceId, values})
        : recordRemoved(id),
    );
  }, [dispatch, id, shouldStore, values, workspaceId]);

  const updateValues = useCallback(
    (changes: Partial<FormValues[Name]>) =>
      setValues(current => ({...current, ...changes})),
    [],
  );

  return {
    values,
    updateValues,
    removeStoredValues: () => dispatch(recordRemoved(id)),
  };
};
