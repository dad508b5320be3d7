import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnsavedChangesGuard} from '../../../../hooks/useUnsavedChangesGuard';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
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
  /** The form fields. */
  children: ReactNode;
}

/** The VideoLayout of a form, with Save and the warning about unsaved changes. */
export function EditorLayout({
  title,
  subtitle,
  formState: {isDirty, isSubmitting, submitError, submitForm},
  children,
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
          {submitError ? (
            <Banner message={submitError} tone="error" isFullWidth />
          ) : null}
        </>
      }
      renderPanel={panelHeader => (
        <ScrollContent hasGutter={false}>
          {panelHeader}
          {children}
        </ScrollContent>
      )}
    />
  );
}
