/** The props that MissionView passes on to the layout of every mission type. */
export interface SharedMissionProps {
  title: string;
  /** Omitted for a wake mission, which has no way to close. */
  onClose?: () => void;
  onRequestSwitch: () => void;
}
