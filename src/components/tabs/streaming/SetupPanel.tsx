import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {BroadcastForm} from '../../../hooks/streaming/useBroadcastForm';
import {spacing} from '../../../styles/tokens';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {ScrollContent} from '../../ui/ScrollContent';
import {ListSkeleton} from '../../ui/Skeleton';
import {FormTextField} from '../../ui/TextField';
import {DestinationPicker} from './DestinationPicker';
import {FilmingNotice} from './FilmingNotice';
import {FacebookFields, YouTubeFields} from './PlatformFields';

/** The Go live form. `children` are further fields. */
export function SetupPanel({
  form,
  children,
}: {
  form: BroadcastForm;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const platform = form.destination?.platform;
  return (
    <ScrollContent hasGutter={false} gap={spacing.lg}>
      <FilmingNotice />
      <QueryBoundary
        query={form.destinationsQuery}
        skeleton={<ListSkeleton rowCount={2} />}>
        <DestinationPicker form={form} />
        {platform === 'facebook_page' && <FacebookFields form={form} />}
        {platform && (
          <FormTextField
            control={form.control}
            name="title"
            label={t('broadcasts.setup.title')}
            returnKeyType="done"
          />
        )}
        {platform === 'youtube' && <YouTubeFields form={form} />}
        {platform && children}
      </QueryBoundary>
    </ScrollContent>
  );
}
