// Jest loads the app's 2,500 modules again for each test file, so all flows share this one.
import './app.flows';
import './coach.flows';
import './ride.flows';
