import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView} from 'react-native';
import {matchesQuery} from '../../lib/helpers/search';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import RadioOption from './RadioOption';
import TextField from './TextField';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: React.ReactNode;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  /** Called once the sheet has closed. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. A long list gets a search field. */
const OptionSheet = <Value,>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): React.ReactElement => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = query
    ? options.filter(({label, description = ''}) =>
        matchesQuery(`${label} ${description}`, query),
      )
    : options;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      isScrollable={false}
      isFullHeight={isSearchable}
      onClose={onClose}
      onHidden={() => {
        setQuery('');
        handleHidden();
      }}>
      {isSearchable && (
        <TextField
          label={t('actions.search')}
          placeholder={t('actions.search')}
          isLabelHidden
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
          className="px-4 pb-3"
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        // In the header of another list, the default can be a View, which does not scroll.
        renderScrollComponent={props => <ScrollView {...props} />}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-4"
        renderItem={({item: {value: optionValue, ...option}}) => (
          <RadioOption
            {...option}
            isSelected={optionValue === value}
            onPress={() => closeAndRun(() => onSelect(optionValue))}
          />
        )}
        ListEmptyComponent={
          <AppText color="textMuted" className="py-6 text-center">
            {t('states.noMatches')}
          </AppText>
        }
      />
    </BottomSheet>
  );
};

export default OptionSheet;
