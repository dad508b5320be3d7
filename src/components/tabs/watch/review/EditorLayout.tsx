import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUnsavedChangesGuard} from '../../../../hooks/useUnsavedChangesGuard';
import {spacing} from '../../../../styles/tokens';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {OfflineBanner} from '../../../ui/OfflineBanner';
import {ScreenHeader} from '../../../ui/ScreenHeader';
import {ScrollContent} from '../../../ui/ScrollContent';
import {VideoLayout, type VideoLayoutProps} from '../player/VideoLayout';

interface EditorLayoutProps extends Pick<
  VideoLayoutProps,
  'video' | 'details'
> {
  title: string;
  subtitle: string;
  formState: {
    isDirty: boolean;
    isSubmitting: boolean;
    submitError?: string;
    submitForm(): void;
  };
  /** It is first in the panel, where the keyboard cannot cover it. */
  titleField: ReactNode;
  /** The other fields. */
  children?: ReactNode;
  /** Renders the scrolling panel, which starts with `fields`. */
  renderPanel?(fields: ReactNode): ReactNode;
}

function renderFieldsPanel(fields: ReactNode) {
  return <ScrollContent hasGutter={false}>{fields}</ScrollContent>;
}

/** The VideoLayout of a form, with Save and the warning about unsaved changes. */
export function EditorLayout({
  title,
  subtitle,
  formState: {isDirty, isSubmitting, submitError, submitForm},
  titleField,
  children,
  renderPanel = renderFieldsPanel,
  ...layoutProps
}: EditorLayoutProps) {
  const {t} = useTranslation();
  useUnsavedChangesGuard(isDirty && !isSubmitting);
  return (
    <VideoLayout
      {...layoutProps}
      header={
        <>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={
              <Button
                label={t('common.save')}
                isLoading={isSubmitting}
                onPress={submitForm}
              />
            }
          />
          <OfflineBanner message={t('media.review.offlineBanner')} />
          {submitError ? (
            <Banner message={submitError} tone="error" isFullWidth />
          ) : null}
        </>
      }
      renderPanel={slots =>
        renderPanel(
          <View style={styles.fields}>
            {titleField}
            {slots.header}
            {children}
          </View>,
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md, paddingBottom: spacing.md},
});
