import { Component, type ReactNode } from 'react'

interface AdErrorBoundaryState {
  hasFailed: boolean
}

/** Renders nothing after an ad network's view throws, so that the screen around it stays usable. */
export class AdErrorBoundary extends Component<{ children: ReactNode }, AdErrorBoundaryState> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): AdErrorBoundaryState {
    return { hasFailed: true }
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children
  }
}
