import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {
  useGetLocationSettingsQuery,
  useSearchCitiesQuery,
  type City,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useDebouncedValue} from '../../lib/hooks/useDebouncedValue';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import QueryView from '../ui/QueryView';
import Skeleton from '../ui/Skeleton';
import TextField from '../ui/TextField';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 100;

interface CitySheetProps {
  isVisible: boolean;
  title: string;
  /** Called once the sheet has closed. */
  onSelect: (city: City) => void;
  onClose: () => void;
}

const CitySheet: React.FC<CitySheetProps> = ({
  isVisible,
  title,
  onSelect,
  onClose,
}) => {
  const {t} = useTranslation('calendar');
  const [input, setInput] = useState('');
  const text = useDebouncedValue(input.trim(), SEARCH_DELAY_MS);
  const query = useSearchCitiesQuery({text}, {skip: !text});
  const deviceCity = useGetLocationSettingsQuery().data?.deviceCity;
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  // The previous results stay while the user types on.
  const currentData = query.error ? undefined : query.data;

  const selectCity = (city: City) => closeAndRun(() => onSelect(city));

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      isScrollable={false}
      isFullHeight
      onClose={onClose}
      onHidden={() => {
        setInput('');
        handleHidden();
      }}>
      <TextField
        label={t('cities.search')}
        placeholder={t('cities.search')}
        isLabelHidden
        autoFocus
        inputMode="search"
        textContentType="addressCity"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={input}
        onChangeText={setInput}
        className="px-4 pb-3"
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 pb-4">
        {text !== '' && (
          <QueryView
            query={{...query, currentData}}
            skeleton={<Skeleton variant="row" count={4} />}
            isEmpty={({results}) => results.length === 0}
            emptyState={
              <AppText variant="bodyStrong" className="pt-4 text-center">
                {t('cities.noMatches')}
              </AppText>
            }>
            {({results}) => (
              <ListSection>
                {results.map(city => (
                  <ListRow
                    key={city.id}
                    icon={faLocationDot}
                    title={city.name}
                    subtitle={city.area}
                    onPress={() => selectCity(city)}
                  />
                ))}
              </ListSection>
            )}
          </QueryView>
        )}
        {text === '' && deviceCity && (
          <ListSection>
            <ListRow
              icon={faLocationArrow}
              title={deviceCity.name}
              subtitle={t('cities.current')}
              onPress={() => selectCity(deviceCity)}
            />
          </ListSection>
        )}
        <AppText variant="caption" color="textMuted" className="text-center">
          {t('cities.hint')}
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
};

export default CitySheet;
