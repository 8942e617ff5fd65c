export { createScreenTime } from "./src/create-screen-time";
