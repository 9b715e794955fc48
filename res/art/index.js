import failure from './areas/failure.jpg';
import family from './areas/family.jpg';
import friends from './areas/friends.jpg';
import habits from './areas/habits.jpg';
import health from './areas/health.jpg';
import loss from './areas/loss.jpg';
import love from './areas/love.jpg';
import money from './areas/money.jpg';
import online from './areas/online.jpg';
import strangers from './areas/strangers.jpg';
import success from './areas/success.jpg';
import work from './areas/work.jpg';
import guardian from './ranks/guardian.png';
import philosopher from './ranks/philosopher.png';
import practitioner from './ranks/practitioner.png';
import sage from './ranks/sage.png';
import seeker from './ranks/seeker.png';
import spiritEmperor from './ranks/spirit-emperor.png';
import student from './ranks/student.png';
import academy from './scenes/academy.jpg';
import breathing from './scenes/breathing.jpg';
import nsdr from './scenes/nsdr.jpg';
import shuffle from './scenes/shuffle.jpg';
import welcome from './scenes/welcome.jpg';

export const areaArt = {
    work,
    family,
    love,
    friends,
    money,
    health,
    online,
    strangers,
    loss,
    failure,
    success,
    habits
};
export const rankArt = { seeker, student, practitioner, guardian, sage, philosopher, 'spirit-emperor': spiritEmperor };
export const sceneArt = { welcome, breathing, nsdr, shuffle, academy };
