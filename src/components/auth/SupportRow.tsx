import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {ListRow} from '../ui/ListRow';

export function SupportRow() {
  const {t} = useTranslation();
  const {externalApps, supportEmail} = useServices();
  const [composeMail] = useAction(() =>
    externalApps.openUrl(`mailto:${supportEmail}`),
  );
  return (
    <ListRow
      icon={LifeBuoy}
      title={t('accounts.account.support')}
      subtitle={supportEmail}
      hasChevron
      onPress={composeMail}
    />
  );
}
