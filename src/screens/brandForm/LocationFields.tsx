import React from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {BrandFieldProps} from '../../components/brands/brandForm';
import ListSection from '../../components/ui/ListSection';
import SelectField from '../../components/ui/SelectField';
import SwitchRow from '../../components/ui/SwitchRow';
import {useListMembersQuery} from '../../lib/api/generatedApi';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';

const LocationFields: React.FC<BrandFieldProps> = ({control, isDisabled}) => {
  const {t} = useTranslation('brands');
  const getErrorMessage = useErrorMessage();
  const {data, error} = useListMembersQuery();
  const {field: followedUser} = useController({
    control,
    name: 'followedUserId',
  });
  const {field: travelPosting} = useController({
    control,
    name: 'postsOnTravelDays',
  });
  const memberOptions = (data?.results ?? []).map(member => ({
    value: member.userId,
    label: member.name || member.email,
  }));

  return (
    <>
      <SelectField
        label={t('fields.followedUser')}
        options={[{value: null, label: t('fields.nobody')}, ...memberOptions]}
        value={followedUser.value}
        hint={
          error && !data ? getErrorMessage(error) : t('fields.followedUserHint')
        }
        onChange={followedUser.onChange}
        isDisabled={isDisabled}
      />
      {followedUser.value !== null && (
        <ListSection>
          <SwitchRow
            title={t('fields.postsOnTravelDays')}
            subtitle={t('fields.postsOnTravelDaysHint')}
            value={travelPosting.value}
            onChange={travelPosting.onChange}
            isDisabled={isDisabled}
          />
        </ListSection>
      )}
    </>
  );
};

export default LocationFields;
