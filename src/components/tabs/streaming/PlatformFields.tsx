import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {YOUTUBE_PRIVACY_STATUSES} from '../../../../domain/broadcasts/models';
import type {BroadcastForm} from '../../../hooks/streaming/useBroadcastForm';
import {Banner} from '../../ui/Banner';
import {Card} from '../../ui/Card';
import {Field} from '../../ui/Field';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {SwitchRow} from '../../ui/SwitchRow';
import {FormTextField} from '../../ui/TextField';
import {STREAM_KEY_INPUT_PROPS} from './inputProps';

export function YouTubeFields({form: {control}}: {form: BroadcastForm}) {
  const {t} = useTranslation();
  const privacyField = useController({control, name: 'privacyStatus'}).field;
  const audienceField = useController({control, name: 'isMadeForKids'}).field;
  return (
    <>
      <Field
        label={t('broadcasts.setup.privacy')}
        hint={t(`broadcasts.setup.privacyHints.${privacyField.value}`)}>
        <SegmentedControl
          label={t('broadcasts.setup.privacy')}
          segments={YOUTUBE_PRIVACY_STATUSES.map(value => ({
            value,
            label: t(`broadcasts.setup.privacyStatuses.${value}`),
          }))}
          value={privacyField.value}
          onChange={privacyField.onChange}
        />
      </Field>
      <Card>
        <SwitchRow
          title={t('broadcasts.setup.madeForKids')}
          subtitle={t('broadcasts.setup.madeForKidsHint')}
          value={audienceField.value}
          onChange={audienceField.onChange}
        />
      </Card>
    </>
  );
}

export function FacebookFields({form}: {form: BroadcastForm}) {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        message={t('broadcasts.setup.facebookInstruction')}
        tone="info"
        icon={Info}
      />
      {form.hasSavedKey && (
        <Card>
          <SwitchRow
            title={t('broadcasts.setup.useSavedKey')}
            subtitle={t('broadcasts.setup.useSavedKeyHint')}
            icon={KeyRound}
            value={form.isSavedKeyUsed}
            onChange={form.setIsSavedKeyChosen}
          />
        </Card>
      )}
      {!form.isSavedKeyUsed && (
        <FormTextField
          {...STREAM_KEY_INPUT_PROPS}
          control={form.control}
          name="streamKey"
          label={t('broadcasts.setup.streamKey')}
        />
      )}
    </>
  );
}
