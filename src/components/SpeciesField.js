import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import ChipRow from '../controls/ChipRow';
import FilterChip from '../controls/FilterChip';
import IconButton from '../controls/IconButton';
import IconText from '../controls/IconText';
import TextField from '../controls/TextField';
import { MAX_SPECIES_LENGTH } from '../core/limits';
import { PEST_ENTRY_RULES } from '../core/pestEntries';
import { getSpeciesKey, searchCatalog } from '../core/species';
import { SIZES, SPACING } from '../themes/tokens';

/** The `species` of a form. Its chips are `recentSpecies` until typing searches the catalog. */
const SpeciesField = ({ control, recentSpecies }) => {
  const { field, fieldState } = useController({
    control,
    name: 'species',
    rules: PEST_ENTRY_RULES.species,
  });
  // Only typing changes the query, so that the chips stay in position when one is chosen.
  const [query, setQuery] = useState('');
  const suggestions = useMemo(
    () =>
      query
        ? searchCatalog(query)
        : recentSpecies.map(species => ({ species, label: species })),
    [query, recentSpecies],
  );

  const handleChangeText = text => {
    field.onChange(text);
    setQuery(text.trim().slice(0, MAX_SPECIES_LENGTH));
  };
  const handleSelect = species => {
    field.onChange(species);
    Keyboard.dismiss();
  };

  return (
    <View>
      <TextField
        ref={field.ref}
        label="Species"
        icon="magnify"
        placeholder="Search or type a name"
        autoCorrect={false}
        value={field.value}
        error={fieldState.error?.message}
        trailing={
          field.value !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear species"
              color="textSecondary"
              onPress={() => handleChangeText('')}
            />
          )
        }
        onChangeText={handleChangeText}
      />
      <View style={styles.suggestions}>
        {suggestions.length === 0 ? (
          <IconText icon="pencil-outline">
            Not in the catalog. It is saved as typed.
          </IconText>
        ) : (
          <ChipRow key={query}>
            {suggestions.map(({ species, label }) => (
              <FilterChip
                key={species}
                label={label}
                isSelected={
                  getSpeciesKey(species) === getSpeciesKey(field.value)
                }
                onPress={() => handleSelect(species)}
              />
            ))}
          </ChipRow>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  suggestions: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginTop: SPACING.xs,
  },
});

export default SpeciesField;
