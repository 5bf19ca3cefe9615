from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from crewfox.api import build_error_response, disable_caching
from crewfox.auth.tokens import authenticate_request
from crewfox.config import Settings, build_flask_config
from crewfox.extensions import db, mail, migrate
from crewfox.features import BLUEPRINTS
from crewfox.openapi import export_openapi


def create_app(settings: Settings | None = None) -> Flask:
    """Create the application. `settings` defaults to the environment variables."""
    settings = settings or Settings()
    app = Flask("crewfox", static_folder=None)
    app.config.update(build_flask_config(settings))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    db.init_app(app)
    migrate.init_app(app)
    mail.init_app(app)

    app.before_request(authenticate_request)
    app.after_request(disable_caching)
    app.register_error_handler(Exception, build_error_response)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(export_openapi)
    return app
