import type { BlockStatus } from './blockStatusPresentation';

/** The props of the Blocker screen's content under the mode control. */
export interface BlockerSectionProps {
  status: BlockStatus;
  onChooseApps: () => void;
}
