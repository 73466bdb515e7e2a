import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { EmptyPanel, type EmptyPanelProps } from './EmptyPanel';

type ErrorPanelProps = Pick<EmptyPanelProps, 'title' | 'message' | 'action'>;

export function ErrorPanel(props: ErrorPanelProps): ReactElement {
  return <EmptyPanel {...props} icon="alert-circle-outline" iconColor={colors.textError} />;
}
