import {Component} from 'react';
import {StatusBar} from 'react-native';
import {EmptyState, Screen} from '../../components';

/** Replaces a tree that threw while rendering. "Start again" mounts it afresh. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StatusBar barStyle="dark-content" />
        <EmptyState
          icon="construct-outline"
          badgeIcon="alert"
          title="Something went wrong"
          message="Sorry about that. Your tickets and matches are safe."
          actionLabel="Start again"
          onAction={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
