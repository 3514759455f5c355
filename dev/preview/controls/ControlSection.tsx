import { Component, type ReactNode } from "react";

interface ControlSectionProps {
  title: string;
  onInteraction?: () => void;
  children: ReactNode;
}

/** A card of controls. A panel that throws shows its error and leaves the others working. */
export class ControlSection extends Component<
  ControlSectionProps,
  { error: unknown }
> {
  override state = { error: null as unknown };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { title, onInteraction, children } = this.props;
    return (
      <section
        className="section"
        aria-label={title}
        onClick={onInteraction}
        onChange={onInteraction}
      >
        <h2>{title}</h2>
        {this.state.error ? (
          <button
            className="error"
            onClick={() => this.setState({ error: null })}
          >
            {String(this.state.error)}
          </button>
        ) : (
          children
        )}
      </section>
    );
  }
}
