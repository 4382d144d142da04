export interface DateSelection {
  /** The selected date. The month or week on screen is the one that contains it. */
  date: string;
  today: string;
  onSelectDate: (date: string) => void;
}
