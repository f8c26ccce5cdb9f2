from dataclasses import replace


def replace_services(app, **services):
    app.state.services = replace(app.state.services, **services)
