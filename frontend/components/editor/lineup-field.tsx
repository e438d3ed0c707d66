import { foldText } from '@nightlife/contract/search-text';
import { LIMITS } from '@nightlife/contract/vocabulary';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { FieldError, SearchField } from '@/components/ui/fields';
import { Row } from '@/components/ui/rows';
import { Words } from '@/components/ui/text';
import { useNightField } from '@/hooks/use-night-field';
import { useSettled } from '@/hooks/use-search';
import { artistsApi } from '@/services/api/artists';

const MOST_SUGGESTIONS = 5;

export function LineupField() {
  const { t } = useTranslation();
  const { value: lineup, onChange, error, disabled } = useNightField('lineup');
  const nextAct = useNightField('nextAct');
  const query = useSettled(nextAct.value);
  const { currentData } = artistsApi.useArtistsInfiniteQuery(query ? { q: query } : skipToken);
  const typed = nextAct.value.trim();
  const named = (name: string) => (act: { name: string }) => foldText(act.name) === foldText(name);
  const suggestions = (currentData?.pages[0]?.items ?? [])
    .filter(({ name }) => !lineup.some(named(name)))
    .slice(0, MOST_SUGGESTIONS);

  function add(act: (typeof lineup)[number]) {
    if (act.name && !lineup.some(named(act.name))) onChange([...lineup, act]);
    nextAct.onChange('');
  }
  function takeExactMatch() {
    const artist = [...suggestions, ...lineup].find(named(typed));
    if (artist) add({ id: artist.id, name: artist.name });
    else if (typed) nextAct.refuse(t('editor.actUnchosen', { name: typed }));
  }
  return (
    <View>
      {lineup.map((act) => (
        <Row key={act.name} icon="musical-notes" title={act.name}>
          <IconButton
            icon="close"
            label={t('common.removeNamed', { name: act.name })}
            disabled={disabled}
            onPress={() => onChange(lineup.filter((other) => other !== act))}
          />
        </Row>
      ))}
      {lineup.length < LIMITS.lineup ? (
        <SearchField
          label={t('editor.addArtist')}
          placeholder={t('artists.searchPlaceholder')}
          error={nextAct.error}
          autoCapitalize="words"
          maxLength={80}
          value={nextAct.value}
          onChangeText={nextAct.onChange}
          onSubmitEditing={takeExactMatch}
          editable={!disabled}
        />
      ) : (
        <Words tone="hint">{t('editor.lineupFull')}</Words>
      )}
      <FieldError error={error} />
      {typed !== '' && !disabled && (
        <>
          {suggestions.map(({ id, name }) => (
            <Row key={id} title={name} onPress={() => add({ id, name })} />
          ))}
          {![...suggestions, ...lineup].some(named(typed)) && (
            <Row icon="add" title={t('editor.newArtist', { name: typed })} onPress={() => add({ name: typed })} />
          )}
        </>
      )}
    </View>
  );
}
