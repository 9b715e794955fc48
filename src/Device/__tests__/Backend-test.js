import { backendAddress } from 'Device/Backend';

test('a release build takes only an HTTPS address', () => {
    expect(backendAddress(' https://api.example.org/v1/\r', { allowHttp: false })).toBe('https://api.example.org/v1');
    expect(backendAddress('http://10.0.2.2:5173/api', { allowHttp: true })).toBe('http://10.0.2.2:5173/api');
    for (const setting of ['http://api.example.org', 'api.example.org', '', undefined]) {
        expect(() => backendAddress(setting, { allowHttp: false })).toThrow(/BACKEND_URL.*HTTPS/);
    }
});
