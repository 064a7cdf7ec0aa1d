import { Component } from 'react';
import { ErrorNotice, Page } from '../components/common';
import { translate } from '../i18n';

/** Keeps one screen's fault from closing the app, and a recording with it. */
export class ScreenBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = error => ({ error });

  render() {
    const { error } = this.state;
    return error ? (
      <Page title={translate('appName')}>
        <ErrorNotice
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      </Page>
    ) : (
      this.props.children
    );
  }
}
