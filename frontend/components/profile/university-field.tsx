import { matchesQuery } from '@nightlife/contract/search-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Field, SearchField } from '@/components/ui/fields';
import { Row } from '@/components/ui/rows';
import { Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useCities } from '@/hooks/use-me';
import { catalogApi } from '@/services/api/catalog';

const MOST_SUGGESTIONS = 6;

interface UniversityFieldProps {
  label: string;
  chosenIds: string[];
  onChange: (ids: string[]) => void;
  many?: boolean;
  error?: string;
  disabled?: boolean;
}

/** A searchable list of universities, of which one or many can be chosen. */
export function UniversityField({ label, chosenIds, onChange, many, error, disabled }: UniversityFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = catalogApi.useUniversitiesQuery();
  const cities = useCities();
  if (!query.data) return <Pending query={query} />;

  const chosen = query.data.filter(({ id }) => chosenIds.includes(id));
  const isShortName = (shortName: string) =>
    Number(shortName.length === text.trim().length && matchesQuery(shortName, text));
  const matches = query.data
    .filter(
      ({ id, name, shortName, cityId }) =>
        !chosenIds.includes(id) &&
        matchesQuery(`${name} ${shortName} ${cities?.find((city) => city.id === cityId)?.name}`, text),
    )
    .sort((a, b) => isShortName(b.shortName) - isShortName(a.shortName));
  const chosenRows = chosen.map(({ id, name, shortName }) => (
    <Row key={id} icon="school-outline" title={name} detail={shortName}>
      <IconButton
        icon="close"
        label={t('common.removeNamed', { name })}
        disabled={disabled}
        onPress={() => onChange(chosenIds.filter((other) => other !== id))}
      />
    </Row>
  ));
  if (!many && chosen.length > 0) return <Field label={label}>{chosenRows}</Field>;

  function choose(id: string) {
    onChange(many ? [...chosenIds, id] : [id]);
    setText('');
  }
  return (
    <View>
      {chosenRows}
      <SearchField
        label={label}
        placeholder={t('onboarding.universityHint')}
        value={text}
        onChangeText={setText}
        error={error}
        editable={!disabled}
      />
      {text.trim() !== '' && matches.length === 0 && (
        <Words size="detail" tone="hint">
          {t('common.noMatches')}
        </Words>
      )}
      {text.trim() !== '' &&
        !disabled &&
        matches
          .slice(0, MOST_SUGGESTIONS)
          .map(({ id, name, shortName }) => (
            <Row key={id} title={name} detail={shortName} onPress={() => choose(id)} />
          ))}
    </View>
  );
}
