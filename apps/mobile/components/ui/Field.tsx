import { FormControl } from '@gluestack-ui/themed';
import type { ReactElement, ReactNode } from 'react';
import { spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A form control with its label above, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps): ReactElement {
  return (
    <FormControl isInvalid={error !== undefined} gap={spacing.small}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error !== undefined && (
        <Row gap="tiny">
          <Icon name="alert-circle" size={14} color="danger" />
          <AppText variant="caption" color="danger" role="alert" aria-live="polite">
            {error}
          </AppText>
        </Row>
      )}
      {error === undefined && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </FormControl>
  );
}
