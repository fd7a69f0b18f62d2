import { languages, locales, type Language } from '@incident/core/text/languages';
import { chooseLanguage } from '../../i18n/chosenLanguage';
import { useLanguage } from '../../i18n/language';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { Segments } from '../kit/Segments';
import { toast } from '../kit/toast';

const options = languages.map((value) => ({ value, label: locales[value].name }));

export function LanguageCard() {
  const t = useText('settings');
  const describe = useProblemText();

  function choose(language: Language) {
    chooseLanguage(language).catch((failure) => toast(describe(failure), 'error'));
  }

  return (
    <Card title={t('language')}>
      <Segments label={t('language')} options={options} value={useLanguage()} onChange={choose} />
    </Card>
  );
}
