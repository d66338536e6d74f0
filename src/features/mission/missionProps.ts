/** The props that MissionView passes on to the layout of every mission type. */
export interface SharedMissionProps {
  title: string;
  /** Omitted for a wake mission, which cannot be closed. */
  onClose?: () => void;
  onRequestSwitch: () => void;
}
