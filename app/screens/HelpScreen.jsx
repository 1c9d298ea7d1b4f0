import { useTranslation } from 'react-i18next';
import { HtmlView } from '../components/HtmlView';
import { Screen } from '../components/Layout';
import { ScreenHeader } from '../components/ScreenHeader';
import { renderGuide } from '../help/guide';

export function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('help.title')} onBack={navigation.goBack} />
      <HtmlView title={t('help.guide')} html={renderGuide()} />
    </Screen>
  );
}
