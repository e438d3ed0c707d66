import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Field, SearchField } from '@/components/ui/fields';
import { Row } from '@/components/ui/rows';
import { Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useUniversitySearch } from '@/hooks/use-university-search';
import { certainMatch } from '@/utils/find-universities';

const MOST_SUGGESTIONS = 7;

interface UniversityFieldProps {
  label: string;
  chosenIds: string[];
  onChange: (ids: string[]) => void;
  /** What is typed and not yet chosen. Its form holds it, so that it is never dropped unnoticed. */
  text: string;
  onChangeText: (text: string) => void;
  many?: boolean;
  error?: string;
  disabled?: boolean;
}

/** A searchable list of universities, of which one or many can be chosen. */
export function UniversityField({
  label,
  chosenIds,
  onChange,
  text,
  onChangeText,
  many,
  error,
  disabled,
}: UniversityFieldProps) {
  const { t } = useTranslation();
  const { query, find } = useUniversitySearch();
  if (!query.data) return <Pending query={query} />;

  const chosen = query.data.filter(({ id }) => chosenIds.includes(id));
  const matches = find(text).filter(({ university }) => !chosenIds.includes(university.id));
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

  function choose(id: string | undefined) {
    if (!id) return;
    onChange(many ? [...chosenIds, id] : [id]);
    onChangeText('');
  }
  return (
    <View>
      {chosenRows}
      <SearchField
        label={label}
        placeholder={t('onboarding.universityHint')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => choose(certainMatch(matches)?.id)}
        error={error}
        editable={!disabled}
      />
      {text.trim() !== '' && matches.length === 0 && (
        <Words size="detail" tone="hint">
          {t('common.noMatches')}
        </Words>
      )}
      {!disabled &&
        matches
          .slice(0, MOST_SUGGESTIONS)
          .map(({ university: { id, name, shortName }, alias }) => (
            <Row
              key={id}
              title={name}
              detail={alias ? `${shortName} · ${alias}` : shortName}
              onPress={() => choose(id)}
            />
          ))}
    </View>
  );
}
