import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { ErrorPanel } from '../common/ErrorPanel';

interface RootErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

interface RootErrorBoundaryState {
  hasError: boolean;
}

/** Restart mounts `children` again, which reloads the settings and starts every controller anew. */
export class RootErrorBoundary extends Component<RootErrorBoundaryProps, RootErrorBoundaryState> {
  override state: RootErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RootErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <ErrorPanel
          title="Sidehill has stopped"
          message="The gauge, alarms and recording are off until you restart. Your settings and saved logs are still there."
          action={{
            label: 'Restart',
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
});
