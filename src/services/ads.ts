export interface AdSlotProps {
  /** The number of ads above this one in its list. */
  slotIndex: number;
}
