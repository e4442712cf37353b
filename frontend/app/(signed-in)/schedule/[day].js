export { ScheduleScreen as default } from "../../../src/components/calendar/ScheduleScreen.js";
