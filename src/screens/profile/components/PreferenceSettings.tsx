import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, PickerSheet, Section} from '../../../components';
import {useStoreDispatch, useStoreSelector} from '../../../hooks/useStore';
import {preferencesChanged} from '../../../store/preferences';

const LANGUAGES = ['system', 'zh', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferenceSettings(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const preferences = useStoreSelector(state => state.preferences);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Section title={t('profile.settings')}>
      <ListGroup>
        <ListRow
          icon="translate"
          label={t('profile.language')}
          value={t(`profile.languages.${preferences.language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="theme-light-dark"
          label={t('profile.theme')}
          value={t(`profile.themes.${preferences.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </ListGroup>
      {openSheet === 'language' && (
        <PickerSheet
          title={t('profile.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`profile.languages.${value}`),
          }))}
          value={preferences.language}
          onSelect={language => dispatch(preferencesChanged({language}))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'theme' && (
        <PickerSheet
          title={t('profile.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`profile.themes.${value}`),
          }))}
          value={preferences.theme}
          onSelect={theme => dispatch(preferencesChanged({theme}))}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
