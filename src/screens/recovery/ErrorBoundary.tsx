import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { Button } from '@/components';
import type { ErrorLogger } from '@/domain/state';
import { closeEntrySheet } from '@/stores/entrySheet.store';

import { RecoveryLayout } from './RecoveryLayout';

interface ErrorBoundaryProps {
  logError: ErrorLogger;
  retryLabel: string;
  children: ReactNode;
}

/** Replaces `children` after a render error, and mounts them again from their initial state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logError('render', error);
    // The sheet's request outlives the tree, and would repeat an error raised by the sheet.
    closeEntrySheet();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryLayout
        icon={CircleAlert}
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still in your diary."
        areAlertsStopped={false}
      >
        <Button label={this.props.retryLabel} onPress={() => this.setState({ hasError: false })} />
      </RecoveryLayout>
    );
  }
}
