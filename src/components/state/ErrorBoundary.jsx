import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { i18n } from '../../i18n/i18n';
import { Screen } from '../page/Screen';
import { EmptyState } from './EmptyState';

/** Confines a render error to one screen, so that it cannot end a recording. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          color="warning"
          title={i18n.t('common.states.crashTitle')}
          message={i18n.t('common.states.crashMessage')}
          action={{
            title: i18n.t('common.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
