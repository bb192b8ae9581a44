import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import React, {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import Notice from '../../components/ui/Notice';
import OptionSheet from '../../components/ui/OptionSheet';
import Skeleton from '../../components/ui/Skeleton';
import {useDevice} from '../../lib/hooks/useDevice';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import {
  importReminders,
  loadReminderListId,
  saveReminderListId,
} from '../../lib/services/reminderImport';
import type {Reminders} from '../../types/device/phone';
import {useSystemSetting} from './useSystemSetting';

const NO_LIST = '';

interface RemindersSectionProps {
  reminders: Reminders;
}

const RemindersSection: React.FC<RemindersSectionProps> = ({reminders}) => {
  const {t} = useTranslation(['phone', 'common']);
  const dispatch = useAppDispatch();
  const {storage, links} = useDevice();
  const {workspace} = useWorkspace();
  const {showToast, showError} = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [wasRequested, setWasRequested] = useState(false);
  const {value: setting, reloadValue} = useSystemSetting(
    useCallback(
      async () => ({
        hasPermission: await reminders.hasPermission(),
        lists: await reminders.getLists(),
        listId: await loadReminderListId(storage, workspace.id),
      }),
      [reminders, storage, workspace.id],
    ),
  );

  const openSheet = async () => {
    const isGranted = await reminders.requestPermission();
    await reloadValue();
    setWasRequested(true);
    setIsSheetVisible(isGranted);
  };

  const selectList = async (listId: string) => {
    await saveReminderListId(storage, workspace.id, listId || null);
    await reloadValue();
    const count = await dispatch(importReminders());
    if (count > 0) {
      showToast(t('reminders.imported', {count}));
    }
  };

  if (setting === undefined) {
    return <Skeleton variant="row" count={1} />;
  }
  const {hasPermission, lists, listId} = setting;
  const selectedList = lists.find(({id}) => id === listId);
  const isListUnavailable = listId !== null && selectedList === undefined;

  return (
    <>
      <ListSection
        title={t('reminders.title')}
        footnote={t('reminders.hint', {workspace: workspace.name})}>
        <ListRow
          icon={faListCheck}
          title={t('reminders.list')}
          subtitle={
            isListUnavailable
              ? t('reminders.listUnavailable')
              : (selectedList?.title ?? t('reminders.noList'))
          }
          subtitleColor={isListUnavailable ? 'danger' : 'textMuted'}
          onPress={() => openSheet().catch(showError)}
        />
      </ListSection>
      {!hasPermission && (wasRequested || listId !== null) && (
        <Notice
          tone="warning"
          message={t('reminders.denied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: links.openAppSettings,
          }}
        />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('reminders.list')}
        options={[
          {value: NO_LIST, label: t('reminders.noList')},
          ...lists.map(({id, title}) => ({value: id, label: title})),
        ]}
        value={listId ?? NO_LIST}
        onSelect={value => selectList(value).catch(showError)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default RemindersSection;
