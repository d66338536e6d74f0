import type { BlockStatus } from './blockStatusPresentation';

/** The props of the Blocker screen's content under the mode control. */
export interface SectionProps {
  status: BlockStatus;
  onChooseApps: () => void;
}
