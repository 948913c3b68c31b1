import { testWorldTime } from "../../../test/worldTimeScreens";

testWorldTime();
